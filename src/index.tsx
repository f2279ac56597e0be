export { Home as App } from '@/pages/Home';
