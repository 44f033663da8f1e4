const SHADOW_COLOR = '#24102a';

/** Both colors and the result are in `#rrggbb` form. */
export function mixColors(from: string, to: string, fraction: number): string {
  const toChannels = Buffer.from(to.slice(1), 'hex');
  const channels = Buffer.from(from.slice(1), 'hex').map((channel, index) =>
    Math.round(channel + (toChannels[index] - channel) * fraction),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

export function darkenColor(color: string, fraction: number): string {
  return mixColors(color, SHADOW_COLOR, fraction);
}

export function lightenColor(color: string, fraction: number): string {
  return mixColors(color, '#ffffff', fraction);
}
