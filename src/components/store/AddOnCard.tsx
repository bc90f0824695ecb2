import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colours';
import { getLocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../hooks/useTheme';
import type { AddOn, ProductId, StoreProduct } from '../../types/purchase';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../icons/Icon';
import { PurchaseButton } from './PurchaseButton';

const ADD_ON_ICONS: Record<ProductId, IconName> = {
  directDebit: 'hand-coins',
  onlineService: 'cloud',
};
const BENEFIT_KEYS = ['first', 'second', 'third'] as const;
const STATUS_TONES: Record<AddOn['status'], Tone> = {
  none: 'hero',
  active: 'success',
  pending: 'warning',
  gracePeriod: 'warning',
  unconfirmed: 'warning',
  expired: 'error',
  refunded: 'error',
};

function StatusNote({ addOn: { status, validUntil } }: { addOn: AddOn }): ReactElement | null {
  const { t } = useTranslation('store');
  const { formatDate } = useFormatters();
  if (status === 'none' || (status === 'active' && validUntil === null)) {
    return null;
  }
  const date = validUntil === null ? '' : formatDate(getLocalDate(validUntil));
  return <AppText variant="bodyStrong">{t(`statusNotes.${status}`, { date })}</AppText>;
}

interface Props extends PropsWithChildren {
  addOn: AddOn;
  /** Absent until the store has answered. */
  product: StoreProduct | undefined;
  /** Stands above the benefits. */
  notice?: ReactNode;
}

/** One add-on with its status and benefits. `children` are its settings and next steps. */
export function AddOnCard({ addOn, product, notice, children }: Props): ReactElement {
  const { t } = useTranslation('store');
  const styles = useStyles();
  const { productId, status } = addOn;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Badge
            label={t(`status.${status}`)}
            tone={STATUS_TONES[status]}
            icon={status === 'active' ? 'check' : undefined}
          />
          <AppText role="heading" variant="title" colour="heroText">
            {t(`${productId}.name`)}
          </AppText>
          <AppText variant="caption" colour="heroTextSecondary">
            {t(`${productId}.summary`)}
          </AppText>
        </View>
        <View aria-hidden style={styles.emblem}>
          <Icon name={ADD_ON_ICONS[productId]} size={28} colour="onAccent" />
        </View>
      </View>
      <View style={styles.body}>
        {notice}
        <StatusNote addOn={addOn} />
        {BENEFIT_KEYS.map(key => (
          <View key={key} style={styles.benefit}>
            <Icon name="check" size={20} colour="primary" />
            <AppText style={styles.benefitText}>{t(`${productId}.benefits.${key}`)}</AppText>
          </View>
        ))}
        {!addOn.isUnlocked && <PurchaseButton addOn={addOn} product={product} />}
        {children}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    card: { padding: 0, gap: 0, overflow: 'hidden' },
    header: {
      padding: 18,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 16,
      backgroundColor: colours.heroBackground,
    },
    titles: { flex: 1, alignItems: 'flex-start', gap: 4 },
    emblem: {
      padding: 15,
      borderRadius: 20,
      backgroundColor: colours.accent,
      transform: [{ rotate: '6deg' }],
    },
    body: { padding: 16, gap: 12 },
    benefit: { flexDirection: 'row', gap: 10 },
    benefitText: { flex: 1 },
  }),
);
