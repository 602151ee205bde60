import {Column, Entity, PrimaryGeneratedColumn} from 'typeorm';

/** Cards made together, each worth the same keys. */
@Entity('card_batch')
export class CardBatch {
    @PrimaryGeneratedColumn('identity', {type: 'bigint', generatedIdentity: 'BY DEFAULT'})
    id!: string;

    @Column('text')
    name!: string;

    @Column('integer')
    count!: number;

    @Column('integer')
    keys!: number;

    @Column('timestamptz')
    createdAt!: Date;
}
