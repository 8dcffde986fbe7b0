export { EditMemberSheet } from './components/EditMemberSheet';
export { OrgChartScreen } from './screens/OrgChartScreen';
export { ProfileScreen } from './screens/ProfileScreen';
