import {Column, Entity, PrimaryGeneratedColumn} from 'typeorm';

/** A member's wish not to see an author's reviews. */
@Entity('block')
export class Block {
    @PrimaryGeneratedColumn('identity', {type: 'bigint', generatedIdentity: 'BY DEFAULT'})
    id!: string;

    @Column('bigint')
    memberId!: string;

    @Column('bigint')
    authorId!: string;

    @Column('timestamptz')
    createdAt!: Date;
}
