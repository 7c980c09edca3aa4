import { CheckMark } from '../../components/controls/CheckMark';
import { enterText, openRun, pressControl } from '../support/app';

// Each run row renders one CheckMark, so its calls count row renders.
jest.mock('../../components/controls/CheckMark', () => ({ CheckMark: jest.fn(() => null) }));

beforeEach(async () => {
  await openRun({ actions: Array.from({ length: 200 }, (_, index) => `Action ${index}`) });
  CheckMark.mockClear();
});

test('a toggle renders one of 200 rows', async () => {
  await pressControl('Action 3', 'checkbox');

  expect(CheckMark).toHaveBeenCalledTimes(1);
});

test('a keystroke in the notes renders no row', async () => {
  await enterText('Notes', 'a');

  expect(CheckMark).not.toHaveBeenCalled();
});
