import { defineText } from '../defineText';

export const usePhotoText = defineText(
  {
    title: 'Add a photo',
    camera: 'Take a photo',
    library: 'Choose from your photos',
    cameraDenied: 'Sekka needs the camera to take this photo. Allow it in Settings.',
    libraryDenied:
      'Sekka needs access to your photos so that you can choose one. Allow it in Settings.',
    openSettings: 'Open Settings',
    cameraFailed: 'The camera could not be opened. Choose from your photos instead.',
    unreadable: 'This file could not be read as a photo. Choose a JPEG or PNG.',
  },
  {
    title: 'إضافة صورة',
    camera: 'التقاط صورة',
    library: 'اختيار من الصور',
    cameraDenied: 'يحتاج سكة إلى الكاميرا لالتقاط الصورة. اسمح بذلك من الإعدادات.',
    libraryDenied: 'يحتاج سكة إلى الوصول إلى صورك لتختار منها. اسمح بذلك من الإعدادات.',
    openSettings: 'فتح الإعدادات',
    cameraFailed: 'تعذّر فتح الكاميرا. اختر من صورك بدلًا من ذلك.',
    unreadable: 'تعذّرت قراءة هذا الملف كصورة. اختر صورة بصيغة JPEG أو PNG.',
  },
);
