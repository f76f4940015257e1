// A chunk of its own. It imports nothing of ours, because what two chunks share moves into the first bundle.
import pdfMake from 'pdfmake/build/pdfmake.min';
import fonts from 'pdfmake/build/vfs_fonts';

pdfMake.addVirtualFileSystem(fonts);

export { pdfMake };
