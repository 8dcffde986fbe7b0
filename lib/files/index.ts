export { saveTextFile } from '@/services/files/export-file';
export { type FileSource, useFileSource } from './useFileSource';
export { type TrayItem, type Uploads, useUploads } from './useUploads';
