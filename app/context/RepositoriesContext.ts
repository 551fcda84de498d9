import type {Repositories} from '../database/repositories';
import {createRequiredContext} from './createRequiredContext';

export const [RepositoriesContext, useRepositories] =
  createRequiredContext<Repositories>('RepositoriesContext');
