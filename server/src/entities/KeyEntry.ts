import type {KeyReason} from '@restaurant-discount/contract';
import {Column, Entity, PrimaryGeneratedColumn} from 'typeorm';

/** One line of a member's key ledger. */
@Entity('key_entry')
export class KeyEntry {
    @PrimaryGeneratedColumn('identity', {type: 'bigint', generatedIdentity: 'BY DEFAULT'})
    id!: string;

    @Column('bigint')
    memberId!: string;

    @Column('text')
    reason!: KeyReason;

    @Column('integer')
    change!: number;

    @Column('integer')
    balance!: number;

    /** What was unlocked or voided. */
    @Column('bigint', {nullable: true})
    redemptionId!: string | null;

    @Column('timestamptz')
    createdAt!: Date;
}
