export const assistant = {
  empty: 'Pregunta sobre tu trabajo',
  emptyHint:
    'Las respuestas salen de los mensajes, publicaciones y archivos que puedes leer, y citan sus fuentes.',
  suggestExpenses: '¿Cuándo se entregan los informes de gastos?',
  suggestVacation: '¿Cómo solicito vacaciones?',
  suggestWifi: '¿Cuál es la contraseña del wifi de invitados?',
  inputLabel: 'Haz una pregunta',
  ask: 'Enviar pregunta',
  pending: 'Buscando fuentes…',
  quoted: 'Citado de tus fuentes',
  generated: 'Redactado por IA con tus fuentes',
  withdrawn: 'Una fuente de esta respuesta ha cambiado o ya no está disponible. Vuelve a preguntar.',
  clear: 'Borrar historial',
  clearTitle: '¿Eliminar todas tus preguntas y respuestas?',
};
