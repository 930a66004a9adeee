import { useEffect, useImperativeHandle, useState } from 'react';

/** The state behind `expoCamera`. `props` are those of the mounted `CameraView`. */
export const fakeCamera = {
  permissionStatus: 'granted',
  props: {},
  takePictureAsync: jest.fn(),
  reset() {
    this.permissionStatus = 'granted';
    this.takePictureAsync.mockResolvedValue({ uri: 'photo.jpg', width: 3_000, height: 4_000 });
  },
};

function CameraView({ ref, ...props }) {
  const { onCameraReady } = useState(props)[0];
  useImperativeHandle(ref, () => fakeCamera);
  useEffect(() => void Object.assign(fakeCamera, { props }));
  useEffect(() => void onCameraReady(), [onCameraReady]);
  return null;
}

function useCameraPermissions() {
  const [status, setStatus] = useState(fakeCamera.permissionStatus);
  const refreshStatus = () => setStatus(fakeCamera.permissionStatus);
  return [{ status, granted: status === 'granted' }, refreshStatus, refreshStatus];
}

export const expoCamera = {
  CameraView,
  useCameraPermissions,
  PermissionStatus: { DENIED: 'denied' },
};

export const fakeImageManipulator = {
  resize: jest.fn(),
  release() {},
  renderAsync: async () => ({ saveAsync: async () => ({ uri: 'small.jpg' }), release() {} }),
};

export const expoImageManipulator = {
  ImageManipulator: { manipulate: () => fakeImageManipulator },
  SaveFormat: { JPEG: 'jpeg' },
};
