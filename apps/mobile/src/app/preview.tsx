export { PreviewScreen as default } from '@/features/search/PreviewScreen';
