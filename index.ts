import '@/lib/validation-setup';
import { productionServices } from '@/components/app-root/production-services';
import { routeContext } from '@/components/app-root/route-context';
import { startApp } from '@/components/app-root/start-app';

startApp(routeContext, productionServices);
