export interface ReviewScreens {
    'Reviews/All': {restaurantId: string; foodNotes?: boolean};
    'Reviews/Read': {reviewId: string};
    'Reviews/Mine': object;
    'Reviews/Blocked': object;
    'Reviews/Write': {restaurantId: string};
    'Reviews/Report': {reviewId: string};
    'Photos/Gallery': {urls: string[]; index?: number; restricted?: boolean};
    'Admin/Reviews': object;
    'Admin/RefusedWords': object;
}
