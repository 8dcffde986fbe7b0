export const permissions = {
  title: 'Se necesita un permiso',
  restWorks: 'Todo lo demás sigue funcionando.',
  browserSteps:
    'Concédelo en la configuración del sitio: pulsa el icono a la izquierda de la barra de direcciones y permítelo.',
  microphone: 'Madang necesita el micrófono para que hables en las llamadas.',
  camera: 'Madang necesita la cámara para hacer fotos y mostrar tu vídeo.',
  photos: 'Madang necesita acceder a tus fotos y vídeos para adjuntarlos.',
  audio: 'Madang necesita acceder a tu música y audio para adjuntarlos.',
  notifications: 'Madang necesita las notificaciones para avisarte de mensajes y llamadas.',
  phone: 'Madang necesita el permiso de teléfono para llamar a un compañero.',
  contacts: 'Madang necesita acceder a tus contactos para guardar a un compañero.',
  savePhotos: 'Madang guarda una foto o un vídeo en tu fototeca cuando se lo pides.',
};
