import { configure } from '@testing-library/react-native';

// The timeout of waitFor and findBy, long enough for a busy CI machine.
configure({ asyncUtilTimeout: 30_000 });
