import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { PagedList } from '../../src/components/PagedList';
import { Text } from '../../src/components/Text';
import { renderComponent } from '../support/renderComponent';

const ROW_NAMES = Array.from({ length: 2000 }, (_value, index) => `Row ${index + 1}`);
const FIRST_PAGE = ROW_NAMES.slice(0, 30);
/** FlashList's Jest setup gives every row this height. */
const ROW_HEIGHT = 100;
const MAX_MOUNTED_ROW_COUNT = 30;

async function renderList(overrides: Partial<ComponentProps<typeof PagedList<string>>> = {}) {
  renderComponent(<PagedList items={ROW_NAMES} renderItem={name => <Text>{name}</Text>} {...overrides} />);
  await screen.findByText('Row 1');
}

function scrollTo(offset: number) {
  const layoutMeasurement = { width: 400, height: 900 };
  fireEvent.scroll(screen.getByText('Row 1'), { nativeEvent: { contentOffset: { y: offset }, layoutMeasurement } });
}

test('mounts only the rows near the screen, out of 2,000', async () => {
  await renderList();

  expect(screen.getAllByText(/^Row/).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('does not request the next page at the top of the list', async () => {
  const onLoadNextPage = jest.fn();

  await renderList({ items: FIRST_PAGE, hasNextPage: true, onLoadNextPage });

  expect(onLoadNextPage).not.toHaveBeenCalled();
});

test('requests the next page at the end of the list', async () => {
  const onLoadNextPage = jest.fn();
  await renderList({ items: FIRST_PAGE, hasNextPage: true, onLoadNextPage });

  scrollTo(FIRST_PAGE.length * ROW_HEIGHT);

  expect(onLoadNextPage).toHaveBeenCalledTimes(1);
});
