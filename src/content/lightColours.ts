import type { Light } from './scenarioSchema';

/** The colours of the lanterns. They are content, so they do not follow the theme. */
export const LIGHT_COLOURS: Record<Light['colour'], { hex: string; name: string }> = {
  white: { hex: '#F4F6FF', name: 'weiß' },
  red: { hex: '#FF261F', name: 'rot' },
  green: { hex: '#12F573', name: 'grün' },
  yellow: { hex: '#FFC40D', name: 'gelb' },
  blue: { hex: '#2E6BFF', name: 'blau' },
};
