/** Builds SVG path data. Merging repeated shapes into one path keeps the native view count low. */

/** A lancet arch on a 48×58 grid. */
export const ARCH_PATH = 'M0 54V30C0 16 10 6 24 0C38 6 48 16 48 30V54Q48 58 44 58H4Q0 58 0 54Z';
export const ARCH_VIEW_BOX = '0 0 48 58';
export const ARCH_HEIGHT_RATIO = 58 / 48;

function rotatePoint(x: number, y: number, degrees: number): string {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return `${(x * cosine - y * sine).toFixed(2)},${(x * sine + y * cosine).toFixed(2)}`;
}

export function listAngles(count: number, offset = 0): number[] {
  return Array.from({ length: count }, (_, index) => offset + (index * 360) / count);
}

/** Repeats `path`, whose points must be absolute `x,y` pairs, around the origin. */
export function repeatPath(path: string, angles: number[]): string {
  return angles
    .map((angle) =>
      path.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_, x: string, y: string) =>
        rotatePoint(Number(x), Number(y), angle),
      ),
    )
    .join('');
}

export function repeatCircle(distance: number, radius: number, angles: number[]): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return angles
    .map(
      (angle) =>
        `M${rotatePoint(0, -distance, angle)}m${-radius},0${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`,
    )
    .join('');
}
