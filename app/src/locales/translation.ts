type WithoutPlural<Key> = Key extends `${string}_one` ? never : Key extends `${infer Base}_other` ? Base : Key;

/** The Chinese for some English strings. Chinese has no plural, so `keys_one` and `keys_other` become `keys`. */
export type Translation<English> = {
    [Key in keyof English as WithoutPlural<Key>]: English[Key] extends string ? string : Translation<English[Key]>;
};
