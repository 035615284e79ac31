import { AppState, type AppStateStatus } from 'react-native';
import { appLifecycle } from './appLifecycle';

function listReports(states: AppStateStatus[]): boolean[] {
  const reports: boolean[] = [];
  appLifecycle.subscribe((isForeground) => reports.push(isForeground));
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  states.forEach((state) => emitState(state));
  return reports;
}

it('reports a move to the background and back', () => {
  expect(listReports(['inactive', 'background', 'active'])).toEqual([
    false,
    true,
  ]);
});

it('does not count an iOS system prompt as the background', () => {
  expect(listReports(['inactive', 'active'])).not.toContain(false);
});
