export { ArchiveScreen as default } from '../../src/components/archive/ArchiveScreen';
