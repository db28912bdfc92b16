import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { mockAppState } from '../../test/fakes/mockAppState';
import { renderComponent } from '../../test/renderComponent';
import { ActionSheet } from './ActionSheet';
import { BottomSheet } from './BottomSheet';
import { OptionSheet } from './OptionSheet';
import { runAfterNestedSheetRemoval, SHEET_EXIT_MS } from './sheetPresentation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const finishDismissal = () => act(() => jest.advanceTimersByTime(1000));
const getModalTitles = () =>
  screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);

function SiblingSheets({ visibleTitles }: { visibleTitles: string[] }) {
  return ['First', 'Second'].map((title) => (
    <BottomSheet
      key={title}
      title={title}
      isVisible={visibleTitles.includes(title)}
      onClose={jest.fn()}
    />
  ));
}

function NestedSheets({ visibleCount }: { visibleCount: number }) {
  return (
    <BottomSheet title="Rule" isVisible={visibleCount >= 1} onClose={jest.fn()}>
      <BottomSheet title="Picker" isVisible={visibleCount >= 2} onClose={jest.fn()}>
        <BottomSheet title="Editor" isVisible={visibleCount >= 3} onClose={jest.fn()} />
      </BottomSheet>
    </BottomSheet>
  );
}

describe('BottomSheet', () => {
  it('closes on the system back action', () => {
    const onClose = jest.fn();
    renderComponent(<BottomSheet title="Account" isVisible onClose={onClose} />);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('presents a sibling only after the closing sheet is dismissed', () => {
    renderComponent(<SiblingSheets visibleTitles={['First']} />);

    screen.rerender(<SiblingSheets visibleTitles={['Second']} />);
    expect(getModalTitles()).toEqual(['First']);

    finishDismissal();
    expect(getModalTitles()).toEqual(['Second']);
  });

  it('presents only the newest of two visible siblings', () => {
    renderComponent(<SiblingSheets visibleTitles={['First']} />);

    screen.rerender(<SiblingSheets visibleTitles={['First', 'Second']} />);
    finishDismissal();

    expect(getModalTitles()).toEqual(['Second']);
  });

  it('presents a sheet that is reopened during its dismissal', () => {
    renderComponent(<SiblingSheets visibleTitles={['First']} />);

    screen.rerender(<SiblingSheets visibleTitles={[]} />);
    screen.rerender(<SiblingSheets visibleTitles={['First']} />);
    finishDismissal();

    expect(getModalTitles()).toEqual(['First']);
  });

  it('presents a nested sheet over its parent', () => {
    renderComponent(<NestedSheets visibleCount={2} />);
    expect(getModalTitles()).toEqual(['Rule', 'Picker']);
  });

  it('dismisses the inner of two nested sheets first', () => {
    renderComponent(<NestedSheets visibleCount={3} />);

    screen.rerender(<NestedSheets visibleCount={1} />);
    act(() => jest.advanceTimersByTime(SHEET_EXIT_MS));
    expect(getModalTitles()).toEqual(['Rule', 'Picker']);

    finishDismissal();
    expect(getModalTitles()).toEqual(['Rule']);
  });

  it('dismisses a nested sheet before the parent that closes under it', () => {
    const createSheets = (isParentVisible: boolean) => (
      <BottomSheet title="Parent" isVisible={isParentVisible} onClose={jest.fn()}>
        <BottomSheet title="Child" isVisible onClose={jest.fn()} />
      </BottomSheet>
    );
    renderComponent(createSheets(true));

    screen.rerender(createSheets(false));
    act(() => jest.advanceTimersByTime(SHEET_EXIT_MS));

    expect(getModalTitles()).toEqual(['Parent']);
  });

  it('leaves one modal on iOS for a lock to unmount', () => {
    const recordModals = jest.fn(getModalTitles);
    renderComponent(<NestedSheets visibleCount={3} />);

    act(() => runAfterNestedSheetRemoval(recordModals));
    act(() => jest.advanceTimersToNextTimer());
    finishDismissal();

    expect(recordModals).toHaveLastReturnedWith(
      Platform.OS === 'ios' ? ['Rule'] : ['Rule', 'Picker', 'Editor'],
    );
  });

  it.each([
    ['inactive', Platform.OS === 'ios'],
    ['active', false],
  ] as const)('with the app %s, isCovered=%s', async (state, isCovered) => {
    const setAppState = mockAppState();
    renderComponent(<NestedSheets visibleCount={1} />);

    await setAppState('background');
    await setAppState(state);

    expect(screen.queryByTestId('app-switcher-cover') !== null).toBe(isCovered);
  });
});

describe('ActionSheet', () => {
  it('runs an action once, after the dismissal', () => {
    const onPress = jest.fn();
    renderComponent(
      <ActionSheet
        title="Backup"
        isVisible
        onClose={jest.fn()}
        actions={[{ label: 'Share', icon: 'share', onPress }]}
      />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    expect(onPress).not.toHaveBeenCalled();

    finishDismissal();
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('OptionSheet', () => {
  it('searches without regard to case or accents', () => {
    const options = [
      { value: 1, label: 'Épargne' },
      { value: 2, label: 'Loisirs' },
    ];
    renderComponent(
      <OptionSheet
        title="Account"
        isVisible
        isSearchable
        options={options}
        value={2}
        onSelect={jest.fn()}
        onClose={jest.fn()}
      />,
    );

    fireEvent.changeText(screen.getByLabelText('Search'), 'epar');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Épargne');
  });
});
