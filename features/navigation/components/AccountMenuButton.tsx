import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { useAccountActions } from '@/components/account/useAccountActions';
import { ActionMenu, type Anchor, Icon, measureAnchor, Touchable } from '@/components/ui';
import { radii, spacing } from '@/theme';
import { AccountSummary } from './AccountSummary';

function AccountMenu({ anchor, onClose }: { anchor: Anchor; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const actions = useAccountActions();
  return <ActionMenu title={t('navigation.account')} actions={actions} anchor={anchor} onClose={onClose} />;
}

export function AccountMenuButton({ hasLabels }: { hasLabels: boolean }): ReactNode {
  const { t } = useTranslation();
  const buttonRef = useRef<View>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);

  return (
    <>
      <Touchable
        ref={buttonRef}
        aria-label={t('navigation.account')}
        aria-expanded={anchor !== null}
        onPress={() => measureAnchor(buttonRef, setAnchor)}
        style={styles.button}
      >
        <AccountSummary hasLabels={hasLabels} />
        {hasLabels && <Icon name="chevron-down" size={16} />}
      </Touchable>
      {anchor && <AccountMenu anchor={anchor} onClose={() => setAnchor(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.bubble,
  },
});
