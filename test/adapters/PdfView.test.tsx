import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfView } from '@/adapters/PdfView';

jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');

test('the native page index becomes a page number', () => {
  const onPageChange = jest.fn();
  render(<PdfView uri="file:///documents/1.pdf" onPageChange={onPageChange} />);

  fireEvent(screen.root, 'pageChange', 0, 2);

  expect(onPageChange).toHaveBeenCalledWith(1, 2);
});
