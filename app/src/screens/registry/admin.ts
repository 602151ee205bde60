import type {Registry} from '../../navigation/definitions';
import type {AdminScreens} from '../../navigation/props/admin';

export const adminScreens: Registry<AdminScreens> = {
    'Admin/Home': {opens: 'root', title: 'admin.home.title', load: () => require('../Admin/Home').default},
};
