export const en = {
  camera: 'Camera',
  gallery: 'Gallery',
  openSettings: 'Allow access in settings',
  openInBrowser: 'Open in the browser',
  uploading: 'Uploading: {{percent}}%',
  photoFailed: 'Could not load the photo',
  problems: {
    cameraDenied: 'Camera access is off. You can still send without a photo.',
    galleryDenied: 'Access to your files and photos is off. You can still send without them.',
    cameraFailed: 'Could not take the photo. Try again, or choose one from the gallery',
    unreadable: 'Could not read this file. Choose another one',
    tooLarge: 'The file is larger than 10 MB',
    notPdf: 'This file is not a PDF. Choose a PDF or a photo',
  },
};

export const ru = {
  camera: 'Камера',
  gallery: 'Галерея',
  openSettings: 'Разрешить в настройках',
  openInBrowser: 'Открыть в браузере',
  uploading: 'Отправка файла: {{percent}}%',
  photoFailed: 'Не удалось загрузить фото',
  problems: {
    cameraDenied: 'Нет доступа к камере. Отправить можно и без фото.',
    galleryDenied: 'Нет доступа к файлам и фото. Отправить можно и без них.',
    cameraFailed: 'Не удалось сделать фото. Попробуйте ещё раз или выберите его из галереи',
    unreadable: 'Не удалось прочитать файл. Выберите другой',
    tooLarge: 'Файл больше 10 МБ',
    notPdf: 'Это не PDF. Выберите файл PDF или фото',
  },
};
