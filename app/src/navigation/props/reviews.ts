export interface ReviewScreens {
    'Reviews/All': {restaurantId: string; foodNotes?: boolean; stars?: number};
    'Reviews/Read': {reviewId: string};
    'Reviews/Mine': object;
    'Reviews/Blocked': object;
    'Reviews/Write': {restaurantId: string};
    'Reviews/Report': {reviewId: string};
    'Admin/Reviews': object;
    'Admin/RefusedWords': object;
}
