import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfView } from '@/adapters/PdfView';

jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');

test('the native page index becomes a page number', () => {
  const onPageChange = jest.fn();
  render(<PdfView uri="file:///documents/1.pdf" onPageChange={onPageChange} />);

  fireEvent(screen.root, 'pageChange', 0, 2);

  expect(onPageChange).toHaveBeenCalledWith(1, 2);
});

test('resolution and zoom are limited', () => {
  render(<PdfView uri="file:///documents/1.pdf" />);

  expect(screen.root.props).toMatchObject({ maxPageResolution: 3072, maxZoom: 4 });
});
