import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { renderScreen } from '@/testing/render';
import { Button } from '../common';
import { AttachmentsField, useForm } from '.';

const mockUpload = jest.fn();
const mockResize = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 1 },
  File: jest.fn((uri) => ({ upload: (url, options) => mockUpload(uri, url, options) })),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { width: 3000, height: 4000, saveAsync: async () => ({ uri: 'file:///small.jpg' }) };
  const context = {
    renderAsync: async () => image,
    resize: (size) => {
      mockResize(size);
      return context;
    },
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});

const stored = (file_path) => ({
  status: 200,
  body: JSON.stringify({ file_path, kind: 'pdf', url: `/files/${file_path}`, thumbnail_url: null }),
});
const paper = (name, size = 1000) => ({ uri: `file:///${name}`, name, size, mimeType: 'application/pdf' });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const sent = jest.fn();

function Papers() {
  const form = useForm({
    initial: { papers: [] },
    onSubmit: ({ papers }) => sent(papers.map((file) => file.file_path)),
  });
  return (
    <>
      <AttachmentsField label="Papers" {...form.field('papers')} />
      <Button label="Send" onPress={form.submit} />
    </>
  );
}

beforeEach(async () => {
  [mockUpload, sent].forEach((mock) => mock.mockReset());
  await renderScreen(<Papers />);
});

it('links to settings when the camera is denied, and still takes a file', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await press('Camera');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  getDocumentAsync.mockResolvedValue({ assets: [paper('pan.pdf')] });
  mockUpload.mockResolvedValue(stored('a.pdf'));
  await press('File');
  expect(await screen.findByRole('button', { name: 'Open attachment 1' })).toBeOnTheScreen();
});

it('shrinks a photo to JPEG and sends it as signed-in multipart', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({
    assets: [{ uri: 'file:///big.heic', mimeType: 'image/heic' }],
  });
  mockUpload.mockResolvedValue(stored('a.jpg'));
  await press('Camera');
  await screen.findByText('1 added');
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  expect(mockUpload).toHaveBeenCalledWith(
    'file:///small.jpg',
    'http://server.test/uploads',
    expect.objectContaining({
      uploadType: 1,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      headers: expect.objectContaining({ Authorization: 'Bearer token' }),
    }),
  );
});

it('goes on after a failed upload, and holds the form until that one is retried', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [paper('one.pdf'), paper('two.pdf')] });
  mockUpload
    .mockRejectedValueOnce(new Error('lost'))
    .mockResolvedValueOnce(stored('two'))
    .mockResolvedValueOnce(stored('one'));
  await press('File');
  await screen.findByText('1 added');
  await press('Send');
  await screen.findByText(/remove the file that failed/);
  expect(sent).not.toHaveBeenCalled();

  await press('Try again');
  await screen.findByText('2 added');
  await press('Send');
  await waitFor(() => expect(sent).toHaveBeenCalledWith(['two', 'one']));
});

it('refuses a file over 10 MB without sending it', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [paper('scan.pdf', 11_000_000)] });
  await press('File');
  await screen.findByText(/over 10 MB/);
  expect(mockUpload).not.toHaveBeenCalled();
});
