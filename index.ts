import '@/lib/validation-setup';
import { productionServices } from '@/components/app-root/production-services';
import { startApp } from '@/components/app-root/start-app';

startApp(productionServices);
