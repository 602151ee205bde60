import type {OfferKind} from '@restaurant-discount/contract';
import {Column, Entity, PrimaryGeneratedColumn} from 'typeorm';

@Entity('offer')
export class Offer {
    @PrimaryGeneratedColumn('identity', {type: 'bigint', generatedIdentity: 'BY DEFAULT'})
    id!: string;

    @Column('bigint')
    restaurantId!: string;

    @Column('text')
    title!: string;

    @Column('text')
    terms!: string;

    @Column('text')
    kind!: OfferKind;

    @Column('integer')
    keyCost!: number;

    @Column('integer', {nullable: true})
    stockRemaining!: number | null;

    @Column('date')
    validFrom!: string;

    @Column('date')
    validTo!: string;

    @Column('boolean')
    active!: boolean;

    @Column('integer', {nullable: true})
    rank!: number | null;
}
