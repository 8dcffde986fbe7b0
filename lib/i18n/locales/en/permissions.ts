export const permissions = {
  title: 'Permission needed',
  restWorks: 'Everything else in Madang keeps working.',
  browserSteps:
    'Grant it in your browser’s site settings: select the icon at the left of the address bar and allow it.',
  microphone: 'Madang needs the microphone for you to speak in calls.',
  camera: 'Madang needs the camera to take photos and show your video.',
  photos: 'Madang needs access to your photos and videos to attach them.',
  audio: 'Madang needs access to your music and audio to attach them.',
  notifications: 'Madang needs notifications to alert you to messages and calls.',
  phone: 'Madang needs the phone permission to call a colleague’s number.',
  contacts: 'Madang needs access to your contacts to save a colleague there.',
  savePhotos: 'Madang saves a photo or video to your library when you ask it to.',
};
