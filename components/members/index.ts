export { MemberAvatar } from './MemberAvatar';
export { MemberPicker } from './MemberPicker';
export { useMemberSearch } from './useMemberSearch';
