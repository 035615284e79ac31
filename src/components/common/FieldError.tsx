import { AppText } from './AppText';
import { useAnnouncement } from './hooks/useAnnouncement';

interface FieldErrorProps {
  message: string;
  align?: 'left' | 'right';
}

/** The announced error under a control. */
export function FieldError({ message, align }: FieldErrorProps) {
  useAnnouncement(message);

  return (
    <AppText role="alert" variant="secondary" color="error" align={align}>
      {message}
    </AppText>
  );
}
