import { defineTexts } from '../defineTexts';

export const device = defineTexts({
  en: {
    'map.zoomIn': 'Zoom in',
    'map.zoomOut': 'Zoom out',
    'map.empty': 'No position to show',
    'map.unplaced': 'Use your position or enter coordinates, then tap here to adjust.',
    'channel.sos': 'SOS alerts',
    'channel.updates': 'Work, shifts and patrols',
  },
  es: {
    'map.zoomIn': 'Acercar',
    'map.zoomOut': 'Alejar',
    'map.empty': 'No hay ubicación que mostrar',
    'map.unplaced': 'Usa tu ubicación o escribe las coordenadas y luego toca aquí para ajustar.',
    'channel.sos': 'Alertas SOS',
    'channel.updates': 'Trabajos, turnos y rondas',
  },
});
