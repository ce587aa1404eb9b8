import '../../support/nativeMocks';
import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { NativePdfView } from '../../../src/services/native/NativePdfView';

const PDF_URL = 'https://api.example.com/v1/media/1';

test("validates the server's certificate when it downloads the file", () => {
  render(<NativePdfView url={PDF_URL} onLoad={jest.fn()} onError={jest.fn()} />);

  expect(jest.mocked(Pdf).mock.lastCall?.[0]).toMatchObject({ source: { uri: PDF_URL }, trustAllCerts: false });
});
