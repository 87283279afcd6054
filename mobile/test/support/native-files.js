// Stand-ins for files, pickers, the share sheet and the PDF view. `phone.files` has each file's bytes by its address.

jest.mock('expo-file-system', () => {
  const { files } = global.phone;
  const addressOf = ([first, ...rest]) => [first.uri ?? first, ...rest.map(encodeURIComponent)].join('/');

  class Entry {
    constructor(...parts) {
      this.uri = addressOf(parts);
    }
    get contents() {
      return [...files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get name() {
      return decodeURIComponent(this.uri.split('/').at(-1));
    }
    get exists() {
      return this.contents.length > 0;
    }
    get parentDirectory() {
      return new Entry(this.uri.replace(/\/[^/]*$/, ''));
    }
    list() {
      const names = this.contents.map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
      return [...new Set(names)].map((name) => new Entry(`${this.uri}/${name}`));
    }
    create({ intermediates } = {}) {
      if (this.exists || !(intermediates || this.parentDirectory.exists)) throw new Error('Unable to create file');
      files.set(this.uri, Buffer.alloc(0));
    }
    write(bytes) {
      files.set(this.uri, Buffer.from(bytes));
    }
    delete() {
      if (!this.exists) throw new Error('Unable to delete: it does not exist');
      for (const uri of this.contents) files.delete(uri);
    }
  }
  return { File: Entry, Paths: { cache: new Entry('file:///cache') } };
});

// SharingModule.kt takes only the address of a local file.
jest.mock('expo-sharing', () => ({
  async shareAsync(uri, { mimeType }) {
    if (!global.phone.files.has(uri)) throw new Error('Only local file URLs are supported');
    global.phone.shared.push({ name: decodeURIComponent(uri.split('/').at(-1)), mimeType });
  },
}));

// index.js decodes a data address only if its type is PDF, and takes anything else for a file's path.
jest.mock('react-native-pdf', () => {
  const { createElement, useEffect } = require('react');
  return function Pdf({ source: { uri }, onError }) {
    const [, base64] = uri.split('data:application/pdf;base64,');
    const bytes = base64 ? Buffer.from(base64, 'base64') : global.phone.files.get(uri);
    const readable = bytes?.includes('%PDF') && bytes.includes('%%EOF');
    useEffect(() => {
      if (!readable) onError(new Error('Load pdf failed'));
    }, [readable, onError]);
    return readable ? createElement('PdfPages', { testID: 'pdf-pages' }) : null;
  };
});

jest.mock('expo-document-picker', () => ({ getDocumentAsync: async () => ({ assets: [global.phone.pickedFile] }) }));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (source) => ({
      renderAsync: async () => ({
        async saveAsync({ format }) {
          const uri = `file:///cache/ImageManipulator/out.${format}`;
          global.phone.files.set(uri, global.phone.files.get(source));
          return { uri };
        },
      }),
    }),
  },
}));
