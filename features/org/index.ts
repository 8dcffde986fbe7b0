export { EditMemberSheet } from './components/EditMemberSheet';
export { OrgLayout } from './layouts/OrgLayout';
export { OrgChartScreen } from './screens/OrgChartScreen';
export { ProfileScreen } from './screens/ProfileScreen';
