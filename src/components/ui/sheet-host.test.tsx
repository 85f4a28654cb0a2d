import { renderWithProviders } from '@test/render';
import { screen } from '@testing-library/react-native';

import { Sheet } from './sheet';
import { SheetHost } from './sheet-host';

// The bottom sheet mock has no portal, so the sheets are descendants of the hidden screen.
const QUERY_OPTIONS = { includeHiddenElements: true };
const HIDDEN_PROPS = {
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
};
const EXPOSED_PROPS = { accessibilityElementsHidden: false, importantForAccessibility: 'auto' };

function buildHost(openTitles: string[]) {
  return (
    <SheetHost>
      {['Dates', 'Filters'].map((title) => (
        <Sheet key={title} isOpen={openTitles.includes(title)} onClose={jest.fn()} title={title}>
          {null}
        </Sheet>
      ))}
    </SheetHost>
  );
}

function getScreenProps() {
  return screen.getByTestId('sheet-host-screen', QUERY_OPTIONS).props;
}

function getSheetProps(title: string) {
  return screen.getByLabelText(title, QUERY_OPTIONS).props;
}

beforeEach(() => {
  renderWithProviders(buildHost(['Filters']));
});

test('hides the screen from screen readers while a sheet is open', () => {
  expect(getScreenProps()).toMatchObject(HIDDEN_PROPS);
});

test('exposes the screen when the sheet closes', () => {
  screen.rerender(buildHost([]));

  expect(getScreenProps()).toMatchObject(EXPOSED_PROPS);
});

test('exposes the screen when the open sheet unmounts', () => {
  screen.rerender(<SheetHost>{null}</SheetHost>);

  expect(getScreenProps()).toMatchObject(EXPOSED_PROPS);
});

test('exposes only the sheet that opened last', () => {
  screen.rerender(buildHost(['Filters', 'Dates']));

  expect(getSheetProps('Dates')).toMatchObject(EXPOSED_PROPS);
  expect(getSheetProps('Filters')).toMatchObject(HIDDEN_PROPS);
});

test('exposes only the lower sheet when the upper sheet closes', () => {
  screen.rerender(buildHost(['Filters', 'Dates']));

  screen.rerender(buildHost(['Filters']));

  expect(getSheetProps('Filters')).toMatchObject(EXPOSED_PROPS);
  expect(getScreenProps()).toMatchObject(HIDDEN_PROPS);
});
