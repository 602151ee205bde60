import {Column, Entity, PrimaryGeneratedColumn} from 'typeorm';

@Entity('review')
export class Review {
    /** Taken under the restaurant's lock, so a newer review there always has a higher id, whatever the clock says. */
    @PrimaryGeneratedColumn('identity', {type: 'bigint', generatedIdentity: 'BY DEFAULT'})
    id!: string;

    @Column('bigint')
    restaurantId!: string;

    @Column('bigint')
    memberId!: string;

    @Column('integer')
    stars!: number;

    @Column('text')
    text!: string;

    @Column('boolean')
    isFoodNote!: boolean;

    /** In the author's order. */
    @Column('text', {array: true})
    photoIds!: string[];

    @Column('boolean')
    hidden!: boolean;

    @Column('timestamptz')
    createdAt!: Date;

    @Column('timestamptz', {nullable: true})
    editedAt!: Date | null;
}
