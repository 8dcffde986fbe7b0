// The screens that the web app downloads after Sign-in or Chats is on screen.
import { deferScreen } from './defer-screen';

export { PreloadingChatsScreen } from './PreloadingChatsScreen';

export const AdminHomeScreen = deferScreen(({ admin }) => admin.AdminHomeScreen);
export const AdminLayout = deferScreen(({ admin }) => admin.AdminLayout);
export const AuditLogScreen = deferScreen(({ admin }) => admin.AuditLogScreen);
export const DepartmentsScreen = deferScreen(({ admin }) => admin.DepartmentsScreen);
export const MemberImportScreen = deferScreen(({ admin }) => admin.MemberImportScreen);
export const MembersScreen = deferScreen(({ admin }) => admin.MembersScreen);
export const SystemLinksScreen = deferScreen(({ admin }) => admin.SystemLinksScreen);
export const WorkspaceSettingsScreen = deferScreen(({ admin }) => admin.WorkspaceSettingsScreen);
export const ApiKeysScreen = deferScreen(({ apiKeys }) => apiKeys.ApiKeysScreen);
export const AssistantScreen = deferScreen(({ assistant }) => assistant.AssistantScreen);
export const AttendancePolicyScreen = deferScreen(({ attendance }) => attendance.AttendancePolicyScreen);
export const AttendanceScreen = deferScreen(({ attendance }) => attendance.AttendanceScreen);
export const MemberAttendanceScreen = deferScreen(({ attendance }) => attendance.MemberAttendanceScreen);
export const TeamAttendanceScreen = deferScreen(({ attendance }) => attendance.TeamAttendanceScreen);
export const VacationsScreen = deferScreen(({ attendance }) => attendance.VacationsScreen);
export const CallScreen = deferScreen(({ calls }) => calls.CallScreen);
export const ActivityScreen = deferScreen(({ chats }) => chats.ActivityScreen);
export const BrowseChannelsScreen = deferScreen(({ chats }) => chats.BrowseChannelsScreen);
export const NewChannelScreen = deferScreen(({ chats }) => chats.NewChannelScreen);
export const NewDirectChatScreen = deferScreen(({ chats }) => chats.NewDirectChatScreen);
export const NewGroupScreen = deferScreen(({ chats }) => chats.NewGroupScreen);
export const RoomDetailsScreen = deferScreen(({ chats }) => chats.RoomDetailsScreen);
export const RoomScreen = deferScreen(({ conversation }) => conversation.RoomScreen);
export const MemberDevicesScreen = deferScreen(({ devices }) => devices.MemberDevicesScreen);
export const OwnDevicesScreen = deferScreen(({ devices }) => devices.OwnDevicesScreen);
export const LinkedEmoticonsScreen = deferScreen(({ emoticons }) => emoticons.LinkedEmoticonsScreen);
export const AlertFeedScreen = deferScreen(({ integrations }) => integrations.AlertFeedScreen);
export const IntegrationsScreen = deferScreen(({ integrations }) => integrations.IntegrationsScreen);
export const NotificationSettingsScreen = deferScreen(
  ({ notifications }) => notifications.NotificationSettingsScreen,
);
export const SummaryScreen = deferScreen(({ notifications }) => notifications.SummaryScreen);
export const OrgChartScreen = deferScreen(({ org }) => org.OrgChartScreen);
export const OrgLayout = deferScreen(({ org }) => org.OrgLayout);
export const ProfileScreen = deferScreen(({ org }) => org.ProfileScreen);
export const SearchScreen = deferScreen(({ search }) => search.SearchScreen);
export const SettingsScreen = deferScreen(({ settings }) => settings.SettingsScreen);
export const SystemsScreen = deferScreen(({ systems }) => systems.SystemsScreen);
export const TodosScreen = deferScreen(({ todos }) => todos.TodosScreen);
export const FreeSpaceScreen = deferScreen(({ usage }) => usage.FreeSpaceScreen);
export const UsageScreen = deferScreen(({ usage }) => usage.UsageScreen);
export const EditPostScreen = deferScreen(({ workboard }) => workboard.EditPostScreen);
export const NewPostScreen = deferScreen(({ workboard }) => workboard.NewPostScreen);
export const PostScreen = deferScreen(({ workboard }) => workboard.PostScreen);
export const WorkboardScreen = deferScreen(({ workboard }) => workboard.WorkboardScreen);
