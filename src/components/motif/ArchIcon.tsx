import { TONES, type Tone } from '../feedback/tones';
import { Icon, type IconName } from '../icons/Icon';
import { ArchFrame } from './ArchFrame';

interface ArchIconProps {
  icon: IconName;
  width?: number;
  tone?: Tone;
  isFilled?: boolean;
}

export function ArchIcon({ icon, width = 32, tone = 'accent', isFilled = true }: ArchIconProps) {
  return (
    <ArchFrame width={width} fill={TONES[tone].background}>
      <Icon name={icon} size={width * 0.58} color={TONES[tone].foreground} isFilled={isFilled} />
    </ArchFrame>
  );
}
