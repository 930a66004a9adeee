export { OfferScreen as default } from '@/features/offers/screens/offer-screen';
