import type { ReactNode } from 'react';
import type { IconName } from '../../components/AppIcon';
import { StatusLine } from '../../components/StatusLine';
import type { FitResult } from '../../document/layout/pagedDocument';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ColorToken } from '../../theme/colors';

function describeFit(fit: FitResult): { text: string; color: ColorToken; icon?: IconName } {
  switch (fit.status) {
    case 'off':
      return { text: 'Tightens spacing, then text', color: 'onSurfaceVariant' };
    case 'tooLong':
      return { text: 'Too long for one page', color: 'warning', icon: 'alert' };
    case 'fitted': {
      const text =
        fit.textScale < 1 ? `Fits with text at ${Math.round(fit.textScale * 100)}%` : 'Fits with text at full size';
      return { text, color: 'secondary', icon: 'check-circle' };
    }
  }
}

export function FitStatus({ fit }: { fit: FitResult }): ReactNode {
  const { text, color, icon } = describeFit(fit);
  useAnnouncement(fit.status === 'off' ? undefined : text);

  return <StatusLine icon={icon} color={color} text={text} />;
}
