export const permissions = {
  title: '需要权限',
  restWorks: '其他功能仍可正常使用。',
  browserSteps: '请点击地址栏左侧的图标，在网站设置中允许。',
  microphone: '在通话中发言需要麦克风权限。',
  camera: '拍照和开启视频需要相机权限。',
  photos: '添加照片和视频需要访问权限。',
  audio: '添加音频需要音乐和音频权限。',
  notifications: '提醒消息和来电需要通知权限。',
  phone: '拨打同事的号码需要电话权限。',
  contacts: '将同事存入通讯录需要通讯录权限。',
  savePhotos: '用于将你选择的照片或视频存入图库。',
};
