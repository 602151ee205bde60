export interface AdminScreens {
    'Admin/Home': object;
}
