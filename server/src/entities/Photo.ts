import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('photo')
export class Photo {
    @PrimaryColumn('text')
    id!: string;

    /** The uploader. A restaurant's photo has none, and so outlives the admin who added it. */
    @Column('bigint', {nullable: true})
    memberId!: string | null;

    @Column('bigint', {nullable: true})
    reviewId!: string | null;

    @Column('bigint', {nullable: true})
    restaurantId!: string | null;

    @Column('bytea', {select: false})
    large!: Buffer;

    @Column('bytea', {select: false})
    small!: Buffer;

    @Column('timestamptz')
    createdAt!: Date;
}
