import {Column, Entity, PrimaryColumn} from 'typeorm';

/** One sign-in on one phone: a chain of refresh tokens. */
@Entity('session')
export class Session {
    @PrimaryColumn('uuid')
    id!: string;

    @Column('bigint')
    memberId!: string;

    /** The newest refresh token that has been used. Older ones end the chain. */
    @Column('integer')
    generation!: number;

    @Column('timestamptz')
    expiresAt!: Date;
}
