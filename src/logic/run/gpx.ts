import type { RoutePoint } from './track';

function escapeXml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatPoint({ lat, lon, t }: RoutePoint): string {
  return `      <trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"><time>${new Date(t).toISOString()}</time></trkpt>`;
}

/** A GPX 1.1 document with one track. */
export function createGpx(trackName: string, segments: readonly (readonly RoutePoint[])[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Homestretch" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    `    <name>${escapeXml(trackName)}</name>`,
    '    <type>running</type>',
    ...segments.flatMap((segment) => ['    <trkseg>', ...segment.map(formatPoint), '    </trkseg>']),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}
