import { definePerServer } from '../context';
import { createDiskStorage } from './disk-storage';

export const getFileStorage = definePerServer(({ config }) => createDiskStorage(config.FILES_DIR));
