import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { tones, type ColorRole } from '@/ui/tokens';

import type { Verdict } from './readiness';

export const VERDICT_STYLES: Record<
  Verdict['level'],
  { icon: LucideIcon; foreground: ColorRole; background: ColorRole }
> = {
  checking: { icon: CircleEllipsis, ...tones.info },
  ready: { icon: CircleCheck, ...tones.dayOff },
  atRisk: { icon: CircleAlert, ...tones.warning },
  cannotRing: { icon: TriangleAlert, ...tones.error },
};
