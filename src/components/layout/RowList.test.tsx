import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { FlatList } from 'react-native';
import { RowList, type RowListHandle } from './RowList';

const createRows = (...titles: string[]) =>
  titles.map((title, index) => ({ key: `row${index}`, title }));

test('only the row whose descriptor changed renders again', () => {
  const renderRow = jest.fn(() => null);
  const { rerender } = render(<RowList rows={createRows('A', 'B')} renderRow={renderRow} />);
  renderRow.mockClear();

  rerender(<RowList rows={createRows('A', 'C')} renderRow={renderRow} />);

  expect(renderRow.mock.calls).toEqual([[{ key: 'row1', title: 'C' }]]);
});

test('scrollToRow scrolls to the index of the key', () => {
  const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockImplementation();
  const listRef = createRef<RowListHandle>();
  render(<RowList ref={listRef} rows={createRows('A', 'B', 'C')} renderRow={() => null} />);

  listRef.current?.scrollToRow('row2');

  expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 2 }));
});
