import '@expo/metro-runtime';
import '@/lib/validation-setup';
import { productionServices } from '@/components/app-root/production-services';
import { startApp } from '@/components/app-root/start-app';
import { createLocalPushGateway } from './app/local-push-gateway';
import { TestLoginPanel } from './app/TestLoginPanel';

startApp({
  ...productionServices,
  serviceWorkerUrl: '/dev/service-worker.js',
  createPushGateway: productionServices.createPushGateway ?? createLocalPushGateway,
  SignInFooter: TestLoginPanel,
});
