import { render, screen } from '@testing-library/react-native';
import { SheetProvider } from './SheetProvider';

test('keeps a native view around the screens while no sheet is open', () => {
  render(<SheetProvider />);

  expect(screen.root).toHaveProp('collapsable', false);
});
