import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, Screen, useAnnouncement, useScreenBack } from '../../common';
import { HelpButton } from './HelpButton';

interface StepScreenProps {
  title: string;
  description: string;
  /** Called by the back button and by Android Back. */
  onBack: () => void;
  /** Centers the heading, and moves `children` down to thumb height. */
  hasKeypad?: boolean;
  headingAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The layout of one step of a flow. */
export function StepScreen({
  title,
  description,
  onBack,
  hasKeypad,
  headingAction,
  footer,
  children,
}: StepScreenProps) {
  const align = hasKeypad ? 'center' : 'left';
  useScreenBack(onBack);
  useAnnouncement(title);

  return (
    <Screen onBack={onBack} headerAction={<HelpButton />} footer={footer}>
      <View style={[styles.heading, hasKeypad && styles.keypadHeading]}>
        <AppText role="heading" variant="heading" align={align}>
          {title}
        </AppText>
        <AppText color="textSecondary" align={align}>
          {description}
        </AppText>
        {headingAction}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  keypadHeading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
