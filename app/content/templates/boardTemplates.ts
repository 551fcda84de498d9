import type {ChoiceBoard} from '../../domain/records';

export const BOARD_TEMPLATES: ChoiceBoard[] = [];
