import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import {
  AppText,
  IconBadge,
  Screen,
  useAnnouncement,
  useScreenBack,
} from '../../common';
import { HelpButton } from './HelpButton';
import { KeypadHeading } from './KeypadHeading';
import { StepProgressBar, type StepProgress } from './StepProgressBar';

interface StepScreenProps {
  title: string;
  description: string;
  /** Called by the back button and by Android Back. */
  onBack: () => void;
  /** Centers the heading, and moves `children` to the bottom. */
  hasKeypad?: boolean;
  progress?: StepProgress;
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
  progress,
  headingAction,
  footer,
  children,
}: StepScreenProps) {
  const align = hasKeypad ? 'center' : 'left';
  useScreenBack(onBack);
  useAnnouncement(title);

  const heading = (
    <>
      <AppText role="heading" variant="heading" align={align}>
        {title}
      </AppText>
      <AppText color="textSecondary" align={align}>
        {description}
      </AppText>
      {headingAction}
    </>
  );
  return (
    <Screen onBack={onBack} headerAction={<HelpButton />} footer={footer}>
      {progress && <StepProgressBar {...progress} />}
      {hasKeypad ? (
        <KeypadHeading
          badge={<IconBadge icon={KeyRound} color="brandGold" size={72} />}
        >
          {heading}
        </KeypadHeading>
      ) : (
        <View style={styles.heading}>{heading}</View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
