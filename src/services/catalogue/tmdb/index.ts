import type { Catalogue } from '../types';
import { detailAnswer, listAnswer, reviewsAnswer } from './answers';
import { ENGLISH, isEnglish } from './language';
import {
  detailQuestion,
  listQuestion,
  reviewsQuestion,
  searchQuestion,
  textQuestion,
} from './questions';
import { fillFromEnglish, lacksText, readDetail } from './readDetail';
import { readList } from './readList';
import { readReviews } from './readReviews';
import { request } from './request';

export const createTmdbCatalogue = (token: string): Catalogue => ({
  isSample: false,

  async list(list, page, { signal, ...locale }) {
    const question = listQuestion(list, page, locale);
    const answer = await request(token, question, listAnswer, signal);
    return readList(answer, page, list);
  },

  async search(query, page, { signal, language }) {
    if (!query.trim()) return { films: [], nextPage: null };
    const question = searchQuestion(query, page, language);
    return readList(await request(token, question, listAnswer, signal), page);
  },

  async detail(film, { signal, language }) {
    const question = detailQuestion(film, language);
    const answer = await request(token, question, detailAnswer, signal);
    const detail = readDetail(answer, film, language);
    if (isEnglish(language) || !lacksText(detail)) return detail;

    const again = textQuestion(film, ENGLISH);
    const english = await request(token, again, detailAnswer, signal);
    return fillFromEnglish(detail, readDetail(english, film, ENGLISH));
  },

  async reviews(film, cursor, { signal }) {
    const question = reviewsQuestion(film, cursor);
    const answer = await request(token, question, reviewsAnswer, signal);
    return readReviews(answer, film, cursor);
  },
});
